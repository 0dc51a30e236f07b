import ListOrdered from 'lucide-react-native/icons/list-ordered';
import MapPin from 'lucide-react-native/icons/map-pin';
import Scale from 'lucide-react-native/icons/scale';
import Shield from 'lucide-react-native/icons/shield';
import Swords from 'lucide-react-native/icons/swords';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { useDocument } from '@/data/content/use-content';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { href, mapHref } from '@/ui/routes';

const GROW = { flexGrow: 1 };

export function CreatureActions({ id, formId }: { id: string; formId: string | undefined }): ReactNode {
  const hasMaps = Boolean(useDocument('maps')?.length);
  return (
    <Row wrap>
      <Button
        label="Catch chance"
        kind="primary"
        icon={Target}
        href={href('/catch', { creature: id, form: formId })}
        style={GROW}
      />
      {hasMaps && <Button label="Where to find" icon={MapPin} href={mapHref({ creature: id })} style={GROW} />}
      <Button label="Add to team" icon={Swords} href={href('/teams', { add: id, form: formId })} style={GROW} />
      <Button label="Add to tier list" icon={ListOrdered} href={href('/tiers', { add: id })} style={GROW} />
      <Button label="Compare" icon={Scale} href={href('/compare', { creatures: id, forms: formId })} style={GROW} />
      <Button label="Best counters" icon={Shield} href={href('/teams', { opponent: id, form: formId })} style={GROW} />
    </Row>
  );
}
