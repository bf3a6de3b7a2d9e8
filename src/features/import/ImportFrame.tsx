import { useRef, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useSchemaForm } from '../../components/form';
import { ScrollBody, Section } from '../../components/ui';
import type { AssignmentChoices } from '../../hooks/imports/useAssignmentChoices';
import type { Answers, Assignment } from '../../services/imports/importJob';
import { DiscardGuard } from '../shell/DiscardGuard';
import { Screen } from '../shell/Screen';
import { AssignmentFields } from './assignment/AssignmentFields';
import { assignmentSchema } from './assignment/assignmentForm';
import { ImportFooter } from './ImportFooter';
import type { RunPreview } from './runPreview';
import { useDetection } from './assignment/useDetection';

interface Props {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  refresh: ComponentProps<typeof ScrollBody>['refresh'];
  choices: AssignmentChoices;
  usual: Assignment;
  /** One for each selected file. */
  runs: RunPreview[];
  onImport: (assignment: Assignment, detection: Answers['detection']) => Promise<unknown>;
  /** The files, and the imports under way. */
  children: ReactNode;
}

/** What importing from a logger and from files share: the form, once a file is selected. */
export function ImportFrame(props: Props): ReactElement {
  const { refresh, choices, usual, runs, onImport, children, ...titleBar } = props;
  const detection = useDetection();
  const page = useRef<KeyboardAwareScrollViewRef>(null);
  const fieldsY = useRef(0);
  const form = useSchemaForm({
    schema: assignmentSchema,
    defaultValues: usual,
    onSubmit: (assignment) => onImport(assignment, detection),
    onDone: showProgress,
  });
  const hasSelection = runs.length > 0;

  function showProgress(): void {
    page.current?.scrollTo({ y: 0, animated: false });
    // The next files may be from another day, so they get their own circuit and setup.
    form.reset({ ...form.getValues(), circuitId: null, setupId: null });
  }

  function submit(): void {
    const isComplete = assignmentSchema.safeParse(form.getValues()).success;
    if (!isComplete) page.current?.scrollTo({ y: fieldsY.current, animated: false });
    form.submit();
  }

  return (
    <Screen
      {...titleBar}
      footer={
        hasSelection && (
          <ImportFooter form={{ ...form, submit }} choices={choices} runCount={runs.length} />
        )
      }
    >
      <ScrollBody ref={page} refresh={refresh}>
        {children}
        {hasSelection && (
          <View onLayout={({ nativeEvent }) => (fieldsY.current = nativeEvent.layout.y)}>
            <Section title="Assign to">
              <AssignmentFields form={form} choices={choices} runs={runs} detection={detection} />
            </Section>
          </View>
        )}
      </ScrollBody>
      <DiscardGuard when={hasSelection && form.hasUnsavedChanges} />
    </Screen>
  );
}
