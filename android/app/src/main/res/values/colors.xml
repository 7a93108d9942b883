<resources>
    <color name="launch_background">#3F1569</color>
</resources>
