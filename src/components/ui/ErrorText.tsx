import Txt from './Txt';

interface ErrorTextProps {
  message?: string | null;
  id?: string;
}

export default function ErrorText({ message, id }: ErrorTextProps) {
  return message ? (
    <Txt role="alert" id={id} tone="danger">
      {message}
    </Txt>
  ) : null;
}
