const appJson = JSON.stringify(require('../mobile/app.json'));

const { expo } = JSON.parse(appJson.replaceAll('"./assets/', '"../mobile/assets/'));

module.exports = {
  ...expo,
  platforms: [...expo.platforms, 'web'],
  web: { favicon: expo.icon },
  extra: { apiPort: process.env.API_PORT ?? '8000' },
};
