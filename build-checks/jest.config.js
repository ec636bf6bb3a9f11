const engineConfig = require("../packages/dealer-engine/jest.config");

module.exports = { ...engineConfig, displayName: "build" };
