module.exports = require("@sixain/mobile/babel.config.js");
