import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { SchemaForm } from '../../components/form';
import { IconButton, Row, RowGroup } from '../../components/ui';
import { formatFileSize } from '../../helpers/format';
import { AddFileButtons } from '../files/AddFileButtons';
import { fileIcon } from '../files/fileWording';
import type { ServiceFields } from './serviceFields';

/** Files that are attached when the record is saved. */
export function FilesField({ form }: { form: SchemaForm<ServiceFields> }): ReactElement {
  const {
    field: { value: files, onChange },
  } = useController({ control: form.control, name: 'files' });
  const leaveOut = (index: number): void => onChange(files.filter((_, other) => other !== index));

  return (
    <>
      {files.length > 0 && (
        <RowGroup>
          {files.map((file, index) => (
            <Row
              key={index}
              icon={fileIcon(file)}
              title={file.name}
              subtitle={formatFileSize(file.size)}
              control={
                <IconButton
                  icon="close"
                  color="soft"
                  label={`Remove ${file.name}`}
                  onPress={() => leaveOut(index)}
                />
              }
            />
          ))}
        </RowGroup>
      )}
      <AddFileButtons onPick={(picked) => onChange([...files, ...picked])} />
    </>
  );
}
