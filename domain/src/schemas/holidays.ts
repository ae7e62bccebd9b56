import { z } from 'zod';

export const holidaySchema = z.object({ id: z.string(), date: z.string(), name: z.string() });
export type Holiday = z.infer<typeof holidaySchema>;
