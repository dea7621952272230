import { USUAL_COSTS, type UsualCost } from '../records';
import type { Step } from './step';

/** Version 1 stored our own labels as text, in the language of the day. */
const LABELS_1: Record<UsualCost, unknown[]> = {
  housing: ['Rent or mortgage', 'Alquiler o hipoteca', 'Aluguel ou prestação'],
  bills: ['Household bills', 'Facturas del hogar', 'Contas da casa'],
  food: ['Food', 'Comida', 'Alimentação'],
  travel: ['Travel', 'Transporte'],
};

/** Every line of a version 1 plan was monthly. */
export const withPlanPeriods: Step = ({ planLines }) => ({
  planLines: planLines.map(line => {
    const usual = USUAL_COSTS.find(id => LABELS_1[id].includes(line.label));
    const named = usual ? { usual, label: '' } : { usual: null };
    return { ...line, ...named, period: 'monthly' };
  }),
});
