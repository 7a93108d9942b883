<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Noshwheel</title>
    <style>
      @font-face {
        font-family: Poppins-Regular;
        src: url('/assets/assets/fonts/Poppins-Regular.ttf');
      }
      @font-face {
        font-family: Poppins-Medium;
        src: url('/assets/assets/fonts/Poppins-Medium.ttf');
      }
      @font-face {
        font-family: Poppins-SemiBold;
        src: url('/assets/assets/fonts/Poppins-SemiBold.ttf');
      }
      @font-face {
        font-family: Poppins-Bold;
        src: url('/assets/assets/fonts/Poppins-Bold.ttf');
      }
      body {
        margin: 0;
        background: #1b1720;
        user-select: none;
      }
      input,
      textarea {
        outline: none;
      }
      #root {
        position: relative;
        display: flex;
        max-width: 430px;
        height: 100dvh;
        margin: auto;
        overflow: hidden;
      }
      #root:empty::before {
        content: 'Building the preview…';
        margin: auto;
        color: white;
        font-family: sans-serif;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/preview/index.bundle?platform=web&dev=%DEV%"></script>
  </body>
</html>
