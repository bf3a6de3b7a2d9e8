import { useState, type ReactElement } from 'react';
import { ChoiceSheet, Section, Segments, Select } from '../../components/ui';
import { joinFacts } from '../../helpers/format';
import type { CourseProgress } from '../../services/sessions/driverProgress';
import type { Surface } from '../../services/sessions/surface';
import { SURFACE_OPTIONS } from '../sessions/conditionsWording';
import { TrendView } from './TrendView';

function courseName({ circuitName, layoutName }: CourseProgress): string {
  return joinFacts(circuitName, layoutName);
}

/** Opens on the course driven last, in the dry. It needs at least one course. */
export function Progress({ courses }: { courses: CourseProgress[] }): ReactElement {
  const [courseId, setCourseId] = useState<string | null>(null);
  const [surface, setSurface] = useState<Surface | null>(null);
  const [isChoosing, setIsChoosing] = useState(false);

  const course = courses.find(({ id }) => id === courseId) ?? courses[0];
  const trend = course.trends.find((each) => each.surface === surface) ?? course.trends[0];
  const surfaces = SURFACE_OPTIONS.filter(({ value }) =>
    course.trends.some((each) => each.surface === value),
  );

  return (
    <Section title="Progress">
      {courses.length > 1 && (
        <Select label="Circuit" text={courseName(course)} onPress={() => setIsChoosing(true)} />
      )}
      {surfaces.length > 1 && (
        <Segments label="Track" options={surfaces} value={trend.surface} onChange={setSurface} />
      )}
      <TrendView trend={trend} />
      {isChoosing && (
        <ChoiceSheet
          title="Circuit"
          options={courses.map((each) => ({ value: each.id, label: courseName(each) }))}
          value={course.id}
          onChoose={setCourseId}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Section>
  );
}
