import { calculateCollectionAmount, calculateNetWeight } from '../../../../domain/collection';
import { calculateDeductions, type Deductions, type DeductionTerms } from '../../../../domain/deductions';
import {
  applyDeductionTerms,
  type CollectionFormValues,
  deductionBasisSchema,
  weightsSchema,
} from './collectionFormSchema';

/** Each value is absent until everything that it depends on is typed and valid. */
export interface RunningTotalValues {
  netKg?: string;
  amount?: string;
  deductions?: Deductions;
}

export function getRunningTotals(
  typedValues: CollectionFormValues,
  terms: DeductionTerms,
  ratePerKg: string | undefined,
): RunningTotalValues {
  const values = applyDeductionTerms(typedValues, terms);
  const { data: parsedWeights } = weightsSchema.safeParse(values);
  if (!parsedWeights) return {};
  const weights = { grossKg: parsedWeights.gross_kg, tareKg: parsedWeights.tare_kg };
  if (ratePerKg === undefined) return { netKg: calculateNetWeight(weights) };

  const { netKg, amount } = calculateCollectionAmount({ ...weights, ratePerKg });
  const { data: basis } = deductionBasisSchema.safeParse(values);
  return { netKg, amount, deductions: basis && calculateDeductions({ ...terms, ...basis, amount }) };
}
