// Fictional sample data. The doses are not medical advice.
import { dad } from './profiles/dad';
import { mia } from './profiles/mia';
import { sam } from './profiles/sam';

export const household = [sam, dad, mia];
