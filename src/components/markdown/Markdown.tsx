import { Lexer, type MarkedToken, type Token, type Tokens } from 'marked';
import { memo } from 'react';
import { View } from 'react-native';
import { Divider } from '@/components/ui/Card';
import { Text, type TextVariant } from '@/components/ui/Text';
import { Inlines } from './Inlines';
import { MarkdownTable } from './MarkdownTable';

function List({ token, variant }: { token: Tokens.List; variant: TextVariant }) {
  return (
    <View role="list" className="gap-2">
      {token.items.map((item, index) => (
        <View key={index} role="listitem" className="flex-row gap-1.5">
          <Text variant={variant} color="primary" className="min-w-4">
            {token.ordered ? `${Number(token.start) + index}.` : '•'}
          </Text>
          <View className="flex-1 gap-2">
            <Blocks tokens={item.tokens} variant={variant} />
          </View>
        </View>
      ))}
    </View>
  );
}

function Block({ token, variant }: { token: MarkedToken; variant: TextVariant }) {
  switch (token.type) {
    case 'space':
      return null;
    case 'hr':
      return <Divider />;
    case 'heading':
      return (
        <Text variant={token.depth <= 2 ? 'heading' : 'bodyStrong'} role="heading" className="pt-2">
          <Inlines tokens={token.tokens} />
        </Text>
      );
    case 'list':
      return <List token={token} variant={variant} />;
    case 'table':
      return <MarkdownTable token={token} />;
    case 'blockquote':
      return (
        <View className="gap-3 rounded-xl bg-primary-soft p-4">
          <Blocks tokens={token.tokens} variant="message" />
        </View>
      );
    case 'code':
      return (
        <View className="rounded-xl bg-inset p-3">
          <Text variant="caption" selectable>
            {token.text}
          </Text>
        </View>
      );
    default:
      return (
        <Text variant={variant} selectable>
          <Inlines tokens={('tokens' in token && token.tokens) || [token]} />
        </Text>
      );
  }
}

function Blocks({ tokens, variant }: { tokens: Token[]; variant: TextVariant }) {
  // Without extensions, the lexer emits only MarkedToken.
  return tokens.map((token, index) => (
    <Block key={index} token={token as MarkedToken} variant={variant} />
  ));
}

interface MarkdownProps {
  source: string;
  variant: TextVariant;
}

/** Draws Markdown tokens as native views. No HTML is produced and no image is fetched. */
export const Markdown = memo(function Markdown({ source, variant }: MarkdownProps) {
  return (
    <View className="gap-3">
      <Blocks tokens={Lexer.lex(source)} variant={variant} />
    </View>
  );
});
