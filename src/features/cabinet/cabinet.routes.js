import { MedicineFormScreen } from './form/MedicineFormScreen';
import { MedicineDetailScreen } from './MedicineDetailScreen';
import { PhotoViewerScreen } from './PhotoViewerScreen';

export const cabinetRoutes = [
  { name: 'MedicineDetail', component: MedicineDetailScreen },
  { name: 'MedicineForm', component: MedicineFormScreen, isModal: true },
  { name: 'PhotoViewer', component: PhotoViewerScreen, isModal: true },
];
