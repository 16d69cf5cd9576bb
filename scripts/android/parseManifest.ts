import {XMLParser} from 'fast-xml-parser';
import {z} from 'zod';
import {getSource, type AndroidSources} from './readAndroidSources';

const namedElementsSchema = z.array(z.object({name: z.string()})).default([]);

const intentFilterSchema = z.object({
  action: namedElementsSchema,
  category: namedElementsSchema,
  data: z
    .array(
      z.object({
        scheme: z.string().optional(),
        mimeType: z.string().optional(),
      }),
    )
    .default([]),
});

const componentSchema = z.object({
  name: z.string(),
  exported: z.string().optional(),
  permission: z.string().optional(),
  'intent-filter': z.array(intentFilterSchema).default([]),
});

const componentsSchema = z.array(componentSchema).default([]);

const manifestSchema = z.object({
  'uses-permission': z.array(
    z.object({name: z.string(), node: z.string().optional()}),
  ),
  application: z.tuple([
    z.object({
      name: z.string(),
      activity: componentsSchema,
      'activity-alias': componentsSchema,
      receiver: componentsSchema,
      service: componentsSchema,
    }),
  ]),
});

export type Component = z.infer<typeof componentSchema>;
export type IntentFilter = z.infer<typeof intentFilterSchema>;

/** Drops the namespace prefixes of attributes and makes every element a list. */
const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});

export function parseManifest(sources: AndroidSources) {
  const {
    manifest: [manifest],
  } = z
    .object({manifest: z.tuple([manifestSchema])})
    .parse(parser.parse(getSource(sources, 'AndroidManifest.xml')));
  return {
    application: manifest.application[0],
    permissions: manifest['uses-permission']
      .filter(({node}) => node !== 'remove')
      .map(({name}) => name),
  };
}
