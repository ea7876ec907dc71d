import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { PropertyArtwork } from '@/components/artwork/PropertyArtwork';
import { ImportButton } from '@/components/imports/ImportLinks';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

export function EmptyPortfolio() {
  const { navigate } = useNavigation();
  return (
    <EmptyState
      illustration={<PropertyArtwork type="house" className="h-[170px] rounded-xl" />}
      title="Start your portfolio"
      message="Add a property to see its equity, yield and monthly cash flow."
    >
      <Button icon={Plus} label="Add first property" onPress={() => navigate('PropertyForm')} />
      <ImportButton label="Import a spreadsheet" topic="properties" />
    </EmptyState>
  );
}
