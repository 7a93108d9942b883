module.exports = {
  // `npm run link:assets` adds these to both native projects.
  assets: ['./assets/fonts', './assets/sounds'],
};
