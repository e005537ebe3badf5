import { useEffect } from 'react';
import { toast } from '../../platform';
import { Toasts } from '../Toasts';
import { DialogFrame, type DialogProps } from './DialogFrame';
import { QuestionHost } from './QuestionHost';

/** A sheet on a phone and a window on a desk. It shows for as long as it is rendered. */
export function Dialog(props: DialogProps) {
  useEffect(() => toast.carryOver, []);
  return (
    <DialogFrame
      {...props}
      overlay={
        <>
          <QuestionHost />
          <Toasts />
        </>
      }
    />
  );
}
