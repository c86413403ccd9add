import { NeighbourhoodField } from '@/components/jobs/NeighbourhoodField';
import { Input } from '@/components/ui/Input';
import type { UploadedFile } from '@/domain/api/accounts';
import { useT } from '@/lib/i18n';

import { bindFields, type FieldsProps } from './formParts';
import { UploadField } from './UploadField';

export type StudentDetails = {
  name: string;
  university: string;
  course: string;
  neighbourhood: string | null;
};

const DOCUMENTS = ['cv', 'studyProof', 'idDoc'] as const;
type DocumentKind = (typeof DOCUMENTS)[number];
export type StudentFiles = Partial<Record<`${DocumentKind}Key`, UploadedFile>>;

/** A form holds whole uploads, to show their names. The server takes their keys. */
export const withFileKeys = (files: StudentFiles) => ({
  ...files,
  cvKey: files.cvKey?.key,
  studyProofKey: files.studyProofKey?.key,
  idDocKey: files.idDocKey?.key,
});

export function StudentDetailFields(props: FieldsProps<StudentDetails>) {
  const t = useT();
  const { typed, choice } = bindFields(props);
  return (
    <>
      <Input
        label={t('account.name')}
        icon="person-outline"
        autoComplete="name"
        autoCapitalize="words"
        {...typed('name')}
      />
      <Input
        label={t('account.university')}
        icon="school-outline"
        autoCapitalize="words"
        {...typed('university')}
      />
      <Input label={t('account.course')} icon="book-outline" {...typed('course')} />
      <NeighbourhoodField {...choice('neighbourhood')} />
    </>
  );
}

type FileProps = FieldsProps<StudentFiles> & {
  kinds?: readonly DocumentKind[];
  saved?: Partial<Record<DocumentKind, string>>;
};

export function StudentFileFields({ kinds = DOCUMENTS, saved, ...props }: FileProps) {
  const { choice } = bindFields(props);
  return kinds.map((kind) => {
    const { value, error, onChange } = choice(`${kind}Key`);
    return (
      <UploadField
        key={kind}
        kind={kind}
        current={error ? undefined : (value?.name ?? saved?.[kind])}
        error={error}
        onUploaded={onChange}
      />
    );
  });
}
