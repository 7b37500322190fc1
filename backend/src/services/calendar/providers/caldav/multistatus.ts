import { SaxesParser } from 'saxes';
import { Slices } from '../slices';

const CHUNK_BYTES = 16 * 1024;

/** Names are local ones, since the properties that we ask for are unique without namespaces. */
export interface XmlElement {
  name: string;
  text: string;
  /** Its `name` attribute, which is the only one that CalDAV uses here. */
  label: string;
  children: XmlElement[];
}

export interface DavResource {
  href: string;
  /** Its own status, which it has in place of properties when it is missing or forbidden. */
  status: number;
  /** Those that the server has for it. */
  properties: XmlElement[];
}

export const named = (elements: XmlElement[], name: string): XmlElement | undefined =>
  elements.find((element) => element.name === name);

const statusIn = ({ children }: XmlElement) =>
  Number(/ (\d{3})/.exec(named(children, 'status')?.text ?? '')?.[1] ?? 200);

const toResource = (response: XmlElement): DavResource => ({
  href: named(response.children, 'href')?.text.trim() ?? '',
  status: statusIn(response),
  properties: response.children
    .filter((child) => child.name === 'propstat' && statusIn(child) < 300)
    .flatMap((group) => named(group.children, 'prop')?.children ?? []),
});

/** Null unless the body is a multistatus to its last tag. */
export async function parseMultistatus(body: Buffer): Promise<DavResource[] | null> {
  const resources: DavResource[] = [];
  const open: XmlElement[] = [];
  let isComplete = false;
  let isBroken = false;
  const addText = (text: string) => {
    const element = open.at(-1);
    if (element) element.text += text;
  };

  const parser = new SaxesParser();
  // Servers pass on the control characters that people paste into a description.
  parser.on(
    'error',
    ({ message }) => (isBroken ||= !/disallowed character|character entity/.test(message)),
  );
  parser.on('text', addText);
  parser.on('cdata', addText);
  parser.on('opentag', ({ name, attributes }) => {
    open.push({
      name: name.replace(/.*:/, ''),
      text: '',
      label: attributes.name ?? '',
      children: [],
    });
  });
  parser.on('closetag', () => {
    const element = open.pop();
    if (open.length === 0) isComplete = element?.name === 'multistatus';
    else if (open.length === 1 && element?.name === 'response') resources.push(toResource(element));
    else if (element) open.at(-1)?.children.push(element);
  });

  const slices = new Slices();
  const decoder = new TextDecoder();
  for (let at = 0; at < body.length && !isBroken; at += CHUNK_BYTES) {
    if (slices.isSpent) await slices.next();
    const text = decoder.decode(body.subarray(at, at + CHUNK_BYTES), { stream: true });
    parser.write(at === 0 ? text.trimStart() : text);
  }
  return isComplete && !isBroken ? resources : null;
}
