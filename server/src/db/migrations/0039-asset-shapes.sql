-- The GeoJSON geometry, in WGS 84, of an asset that is more than a point.
ALTER TABLE assets ADD COLUMN shape_json TEXT;
