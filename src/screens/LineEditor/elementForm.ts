import type { Control } from 'react-hook-form';
import { z } from 'zod';
import type { Table } from '@/domain/database';
import { LIMITS } from '@/domain/limits';
import { LINE_RANGES } from '@/domain/line/ranges';
import type { LineElement, PlannedStop } from '@/domain/line/schema';
import { convertSecondsToMs } from '@/domain/line/stationTime';
import { formatDuration } from '@/domain/numbers/formatDuration';
import { formatTrimmedNumber } from '@/domain/numbers/formatNumber';
import { parseNumber } from '@/domain/numbers/parseNumber';
import { MS_PER_UNIT } from '@/domain/numbers/units';
import type { Study } from '@/domain/study/schema';
import { createFieldSchemas } from '@/locales/fieldSchemas';
import type { LineFormat } from '@/locales/lineFormat';
import { createSecondsSchema } from './secondsSchema';

/** The fields of all three types, so that switching the type loses no input. */
export type ElementFormValues = {
  type: LineElement['type'];
  name: string;
  source: 'study' | 'known';
  studyId: string;
  knownCycleS: string;
  parallel: string;
  capacity: string;
  handlingInS: string;
  handlingOutS: string;
  places: string;
  transportS: string;
  stops: PlannedStop[];
};

export type ElementFormControl = Control<ElementFormValues, unknown, LineElement>;

export const NEW_ELEMENT_VALUES: ElementFormValues = {
  type: 'station',
  name: '',
  source: 'known',
  studyId: '',
  knownCycleS: '',
  parallel: '1',
  capacity: '10',
  handlingInS: '',
  handlingOutS: '',
  places: '5',
  transportS: '',
  stops: [],
};

/** Three decimals keep every millisecond in every unit, so an untouched field changes nothing. */
function formatDurationText(durationS: number, { unit, language }: LineFormat): string {
  const durationMs = convertSecondsToMs(durationS);
  if (unit === 'mmss') return formatDuration(durationMs, unit, language);
  return formatTrimmedNumber(durationMs / MS_PER_UNIT[unit], 3, language);
}

export function getElementFormValues(element: LineElement, format: LineFormat): ElementFormValues {
  const { type, name, stops } = element;
  const values = { ...NEW_ELEMENT_VALUES, type, name, stops };
  switch (element.type) {
    case 'station':
      return {
        ...values,
        source: element.studyId === undefined ? 'known' : 'study',
        studyId: element.studyId ?? '',
        knownCycleS: element.knownCycleS ? formatDurationText(element.knownCycleS, format) : '',
        parallel: String(element.parallel),
      };
    case 'buffer':
      return {
        ...values,
        capacity: String(element.capacity),
        handlingInS: formatDurationText(element.handlingInS, format),
        handlingOutS: formatDurationText(element.handlingOutS, format),
      };
    case 'conveyor':
      return {
        ...values,
        places: String(element.places),
        transportS: formatDurationText(element.transportS, format),
      };
  }
}

export function isDirectTransferForm(
  { type, capacity }: Pick<ElementFormValues, 'type' | 'capacity'>,
  { language }: LineFormat,
): boolean {
  const result = parseNumber(capacity, language);
  return type === 'buffer' && result.ok && result.value === 0;
}

function createTypeFields(
  values: ElementFormValues,
  studies: Table<Study>,
  format: LineFormat,
): z.ZodRawShape {
  const { t, unit, language } = format;
  const schemas = createFieldSchemas(language);

  if (values.type === 'conveyor') {
    return {
      places: schemas.integer(LINE_RANGES.places),
      transportS: createSecondsSchema(schemas, unit, LINE_RANGES.transferS),
    };
  }
  if (values.type === 'buffer') {
    const enabledSchema = schemas
      .optional(createSecondsSchema(schemas, unit, LINE_RANGES.transferS))
      .transform((durationS) => durationS ?? 0);
    // The user cannot correct a disabled field.
    const handlingSchema = isDirectTransferForm(values, format)
      ? enabledSchema.catch(0)
      : enabledSchema;
    return {
      capacity: schemas.integer(LINE_RANGES.capacity),
      handlingInS: handlingSchema,
      handlingOutS: handlingSchema,
    };
  }
  const parallel = schemas.integer(LINE_RANGES.parallel);
  const isStudyId = (studyId: string): boolean => Object.hasOwn(studies, studyId);
  return values.source === 'study'
    ? { parallel, studyId: z.string().refine(isStudyId, t('lines.element.studyRequired')) }
    : { parallel, knownCycleS: createSecondsSchema(schemas, unit, LINE_RANGES.cycleS) };
}

/** Validates only the fields that the type and the source in `values` use. */
export function createElementFormSchema(
  values: ElementFormValues,
  { id, defaultName, studies }: { id: string; defaultName: string; studies: Table<Study> },
  format: LineFormat,
): z.ZodType<LineElement, ElementFormValues> {
  const schema: z.ZodType = z
    .object({
      name: createFieldSchemas(format.language).optionalText(LIMITS.nameLength),
      ...createTypeFields(values, studies, format),
    })
    .transform(({ name = defaultName, ...fields }) => ({
      id,
      type: values.type,
      name,
      stops: values.stops,
      ...fields,
    }));
  return schema as z.ZodType<LineElement, ElementFormValues>;
}
