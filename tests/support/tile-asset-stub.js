// Metro resolves an asset to its numeric id in the asset registry.
module.exports = 1;
