CREATE EXTENSION IF NOT EXISTS cube;
--> statement-breakpoint
-- A place on the unit sphere. The chord between two such points orders them as the great circle does.
CREATE FUNCTION globe_point(lat double precision, lng double precision) RETURNS cube
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN cube(ARRAY[cos(radians(lat)) * cos(radians(lng)), cos(radians(lat)) * sin(radians(lng)), sin(radians(lat))]);
