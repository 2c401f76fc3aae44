const { expo } = require('../app.json');

// Expo resolves the paths of assets and plugins against this directory, its project root.
module.exports = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../'));
