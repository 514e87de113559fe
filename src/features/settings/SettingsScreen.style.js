import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  unitChoice: { minWidth: 152, flexWrap: 'nowrap' },
});
