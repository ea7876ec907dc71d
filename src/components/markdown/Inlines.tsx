import type { MarkedToken, Token, Tokens } from 'marked';
import { Linking, Text } from 'react-native';
import { useShowToast } from '@/hooks/useToast';

function Link({ token: { href, tokens } }: { token: Tokens.Link }) {
  const showToast = useShowToast();
  if (!/^https:\/\//i.test(href)) return <Inlines tokens={tokens} />;

  function openLink(): void {
    Linking.openURL(href).catch(() =>
      showToast({ message: 'Couldn’t open this link.', isError: true }),
    );
  }

  return (
    <Text role="link" onPress={openLink} className="text-primary underline">
      <Inlines tokens={tokens} />
    </Text>
  );
}

function Inline({ token }: { token: MarkedToken }) {
  switch (token.type) {
    case 'strong':
      return (
        <Text className="font-semibold">
          <Inlines tokens={token.tokens} />
        </Text>
      );
    case 'em':
      // Only upright fonts are bundled. With a fontStyle, Android would use the system's font.
      return (
        <Text className="font-medium">
          <Inlines tokens={token.tokens} />
        </Text>
      );
    case 'del':
      // A single tilde means "about", as in "~5% to ~7%".
      if (!token.raw.startsWith('~~')) return token.raw;
      return (
        <Text className="line-through">
          <Inlines tokens={token.tokens} />
        </Text>
      );
    case 'link':
      return <Link token={token} />;
    case 'br':
      return '\n';
    default:
      // Covers HTML, which stays text, and an image, which shows its description.
      return 'text' in token ? token.text : token.raw;
  }
}

/** Spans that inherit their size and colour from the enclosing Text. */
export function Inlines({ tokens }: { tokens: Token[] }) {
  return tokens.map((token, index) => <Inline key={index} token={token as MarkedToken} />);
}
