// Metro compiles the style sheet, and tests do without it.
module.exports = {};
