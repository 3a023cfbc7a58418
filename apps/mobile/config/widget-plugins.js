/** Config plugins that generate the home-screen widgets. */
module.exports = [];
