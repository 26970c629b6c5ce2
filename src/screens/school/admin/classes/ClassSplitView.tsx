import type { ReactNode } from 'react';
import { ListRow } from '../../../../components/common/ListRow';
import { ScrollArea } from '../../../../components/layout/ScrollArea';
import { SplitView } from '../../../../components/layout/SplitView';
import { VirtualList } from '../../../../components/lists/VirtualList';
import { useAppNavigation } from '../../../../navigation/useAppNavigation';
import { FreeSeatsLabel } from '../FreeSeatsLabel';
import { ClassDetails } from './ClassDetails';
import type { ClassProps } from './classProps';
import { describeClass } from './describeClass';
import { listClassSections } from './listClassSections';

/** For a wide window: every class, beside the details of `schoolClass`. */
export function ClassSplitView(props: ClassProps): ReactNode {
  const { setParams } = useAppNavigation();
  const { school, schoolClass: selectedClass } = props;
  return (
    <SplitView
      list={
        <VirtualList
          items={school.classes}
          getKey={schoolClass => schoolClass.id}
          emptyState={null}
          renderItem={schoolClass => (
            <ListRow
              icon="google-classroom"
              title={schoolClass.name}
              subtitle={describeClass(school, schoolClass)}
              trailing={<FreeSeatsLabel sections={listClassSections(school, schoolClass)} />}
              isHighlighted={schoolClass === selectedClass}
              onPress={() => setParams({ classId: schoolClass.id })}
            />
          )}
        />
      }
      detail={
        <ScrollArea key={selectedClass.id}>
          <ClassDetails {...props} onRemoved={() => setParams({ classId: undefined })} />
        </ScrollArea>
      }
    />
  );
}
