import type { ReactNode } from 'react';

/** A phone has no PDF view of its own, so the Open button hands the file to another app. */
export const PdfFrame: (props: { id: string; title: string; height: number }) => ReactNode = () => null;
