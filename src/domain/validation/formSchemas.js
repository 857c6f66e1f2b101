// A form holds a record's own fields, except that it types numbers as text.
import { z } from 'zod';
import {
  ageYearsSchema,
  createNumberInputSchema,
  measurementValueSchema,
  requireLocationLabel,
} from './fieldSchemas';
import { recordSchemas } from './recordSchemas';

export const clientFormSchema = recordSchemas.clients.pick({
  name: true,
  contactNotes: true,
  notes: true,
});

export const horseFormSchema = recordSchemas.horses
  .pick({ name: true, clientId: true, breed: true, colour: true, notes: true })
  .extend({ ageYears: createNumberInputSchema(ageYearsSchema) });

export const fitterProfileFormSchema = recordSchemas.fitterProfile;

export const locationFormSchema = requireLocationLabel(
  recordSchemas.tracings.pick({ location: true, locationLabel: true }),
);

const measurementRowSchema = requireLocationLabel(
  recordSchemas.measurements
    .omit({ visitId: true, sortIndex: true })
    .extend({ valueMm: createNumberInputSchema(measurementValueSchema) }),
);

const adjustmentRowSchema = recordSchemas.adjustments.omit({ visitId: true, sortIndex: true });

export const visitFormSchema = recordSchemas.visits
  .omit({ id: true, horseId: true, previousVisitId: true, createdAt: true, updatedAt: true })
  .extend({
    measurements: z.array(measurementRowSchema),
    adjustments: z.array(adjustmentRowSchema),
  });
