import Panel from '../ui/Panel';
import Txt from '../ui/Txt';

interface PassageProps {
  title: string;
  text: string | null | undefined;
}

/** A part of the full-screen card, or nothing if it is empty. Typed lines stand apart, so that steps can be told from wrapping. */
export default function Passage({ title, text }: PassageProps) {
  if (!text) return null;
  return (
    <Panel>
      <Txt variant="title" tone="muted" heading={2} className="-mb-2">
        {title}
      </Txt>
      {text.split(/[\r\n]+/).map((line, index) => (
        <Txt key={index} variant="large" selectable>
          {line}
        </Txt>
      ))}
    </Panel>
  );
}
