import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  unitChoice: { width: 152 },
  stackedUnitChoice: { width: '100%' },
});
