import { SymptomFormScreen } from './SymptomFormScreen';
import { VitalFormScreen } from './VitalFormScreen';

export const healthRoutes = [
  { name: 'VitalForm', component: VitalFormScreen, isModal: true },
  { name: 'SymptomForm', component: SymptomFormScreen, isModal: true },
];
