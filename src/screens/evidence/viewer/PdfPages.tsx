import { useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import type { Services } from '@/services';
import {
  MOST_PDF_ZOOM,
  type PdfHandle,
  type PdfView,
  type PdfViewProps,
} from '@/services/pdf';
import { keptPath } from '@/store/keptFiles';
import { useLoaded } from '../useLoaded';
import type { PageProps } from './page';
import { PasswordForm } from './PasswordForm';
import { Placeholder } from './Placeholder';
import { clamp } from './viewpoint';

async function loadPdf(
  { files, pdf }: Services,
  name: string,
): Promise<{ PdfView: PdfView; path: string } | null> {
  const path = keptPath(files, name);
  return (await files.imageUri(path))
    ? { ...(await pdf.loadView()), path }
    : null;
}

/** The password lives only in this component's state, so it goes when the file is closed. */
export function PdfPages({
  name,
  onPage,
  ref,
}: PageProps & Pick<PdfViewProps, 'onPage'>): ReactNode {
  const loaded = useLoaded(loadPdf, name);
  const view = useRef<PdfHandle>(null);
  const [zoom, setZoom] = useState(1);
  const [password, setPassword] = useState('');
  const [failure, setFailure] = useState<'locked' | 'unreadable'>();
  useImperativeHandle(ref, () => ({
    zoomBy: factor => setZoom(from => clamp(from * factor, 1, MOST_PDF_ZOOM)),
    showPage: page => view.current?.showPage(page),
  }));

  if (failure === 'locked') {
    return (
      <PasswordForm
        wasWrong={password !== ''}
        onSubmit={typed => {
          setPassword(typed);
          setFailure(undefined);
        }}
      />
    );
  }
  if (!loaded || failure) {
    return <Placeholder missing={loaded !== undefined} />;
  }
  return (
    <loaded.PdfView
      ref={view}
      path={loaded.path}
      password={password}
      zoom={zoom}
      onPage={onPage}
      onFailure={setFailure}
    />
  );
}
