-- Both are null for a photo.
ALTER TABLE media ADD COLUMN file_name TEXT;
ALTER TABLE media ADD COLUMN byte_count INTEGER;
