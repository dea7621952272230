module.exports = {
  project: {
    // Not for Android, where Gradle reads the folder in place and linking would copy it.
    ios: { assets: ['./assets/fonts'] },
  },
};
