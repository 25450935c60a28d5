import type { ReactNode } from 'react';
import { DetailsForm } from '../../../components/editor/DetailsForm';

export default function NewSpace(): ReactNode {
  return <DetailsForm />;
}
