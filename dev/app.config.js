const appJson = JSON.stringify(require('../mobile/app.json'));

// The relative paths in app.json start at mobile/.
const { expo } = JSON.parse(appJson.replaceAll('"./', '"../mobile/'));

module.exports = {
  ...expo,
  platforms: [...expo.platforms, 'web'],
  web: { favicon: expo.icon },
  extra: { apiPort: process.env.API_PORT ?? '8000' },
};
