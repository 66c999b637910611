import { z } from "zod";
import { id, orNull } from "./values";

const position = z.tuple([z.number().min(-180).max(180), z.number().min(-90).max(90)], z.number());
const polygon = z.array(z.array(position).min(4)).min(1);

export const zoneShapeSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("Polygon"), coordinates: polygon }),
  z.object({ type: z.literal("MultiPolygon"), coordinates: z.array(polygon).min(1) }),
]);
export type ZoneShape = z.output<typeof zoneShapeSchema>;

export const zoneNameSchema = z.object({ name: z.string(), nameAr: orNull(z.string()) });
export type ZoneName = z.output<typeof zoneNameSchema>;

export const zoneSchema = zoneNameSchema.extend({ id, companyId: id, polygon: zoneShapeSchema });
export type Zone = z.output<typeof zoneSchema>;
