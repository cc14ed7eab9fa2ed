import { Text, View } from 'react-native';
import type {
  RenderFunction,
  RenderRules,
} from 'react-native-markdown-display';

const renderHeading: RenderFunction = (node, children, _parents, styles) => (
  <Text key={node.key} role="heading" style={styles[node.type]}>
    {children}
  </Text>
);

/** The library's own rules open links and fetch images; these show their text. */
export const RENDER_RULES: RenderRules = {
  heading1: renderHeading,
  heading2: renderHeading,
  heading3: renderHeading,
  textgroup: (node, children, _parents, styles) => (
    <Text key={node.key} selectable style={styles.prose}>
      {children}
    </Text>
  ),
  paragraph: (node, children) => <View key={node.key}>{children}</View>,
  link: (node, children) => <Text key={node.key}>{children}</Text>,
  blocklink: (node, children) => <View key={node.key}>{children}</View>,
  image: (node, _children, _parents, styles) => (
    <Text key={node.key} style={styles.prose}>
      {node.attributes.alt}
    </Text>
  ),
};
