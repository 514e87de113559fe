export const MOOD_LABELS = { 1: 'Awful', 2: 'Poor', 3: 'Okay', 4: 'Good', 5: 'Great' };

export const MOODS = Object.keys(MOOD_LABELS).map(Number);
