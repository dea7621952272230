import { createContext, useContext } from 'react';
import type { Services } from '@/services';
import type { DatePicker } from '@/services/datePicker';

export type ViewServices = Services & { DatePicker: DatePicker };

export const ServicesContext = createContext<ViewServices | null>(null);

/** For what a view needs directly. Changes to the record go through thunks. */
export function useServices(): ViewServices {
  return useContext(ServicesContext) as ViewServices;
}
