const { expo } = require('../app.json');

// Expo resolves asset paths against this directory, its project root.
module.exports = JSON.parse(JSON.stringify(expo).replaceAll('"./assets/', '"../assets/'));
