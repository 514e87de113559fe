import { useNavigation } from '@react-navigation/native';

import { ListRow } from './ui';

export function ReportLinkRow() {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="file-medical-alt"
      title="Report for the doctor"
      subtitle="PDF or spreadsheet"
      onPress={() => navigation.navigate('Report')}
    />
  );
}
