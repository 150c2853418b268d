import type { Topic } from '@haulnote/contract/core/live';
import { findProblems, type Problems } from '@haulnote/contract/core/problem';
import {
  urlOf,
  type AnyInput,
  type InputOf,
  type ReplyOf,
  type Route,
} from '@haulnote/contract/core/route';
import { callApi, saveFile, uploadForm, type UploadControls } from './api.client';
import { socket } from './live.client';
import { queryClient } from './query.client';

/** One call to the server. */
export interface Call<Input, Reply> {
  send(input: Input): Promise<Reply>;
}

export interface Read<Input, Reply> extends Call<Input, Reply> {
  keyOf(input: Input): [path: string, query: unknown];
  /** What the server announces when the reply may have changed. */
  topicsOf(input: Input): Topic[];
}

export interface Write<Input, Reply> extends Call<Input, Reply> {
  /** What the server would refuse in this body. */
  check(body: unknown): Problems;
}

/** Saves a file from the server. */
export type Download = (input: AnyInput) => Promise<void>;

/** Listens until the returned function is called. */
export type SocketEvent<Payload> = (listener: (payload: Payload) => void) => () => void;

export const defineRead = <R extends Route>(
  route: R,
  topics: Topic[] | ((input: InputOf<R>) => Topic[]),
): Read<InputOf<R>, ReplyOf<R>> => ({
  send: input => callApi(route, input),
  keyOf: input => {
    const { params, query } = input as AnyInput;
    return [urlOf(route, { params }), query];
  },
  topicsOf: input => (Array.isArray(topics) ? topics : topics(input)),
});

/** The same read, whose reply is converted before anything holds it. */
export const withReplyAs = <Input, Reply, Converted>(
  convert: (reply: Reply) => Converted,
  read: Read<Input, Reply>,
): Read<Input, Converted> => ({ ...read, send: input => read.send(input).then(convert) });

/** Starts a read for the component that is about to ask for it. */
export const prefetch = <Input>(read: Read<Input, unknown>, input: NoInfer<Input>): void => {
  queryClient.prefetchQuery({
    queryKey: read.keyOf(input),
    queryFn: () => read.send(input),
    meta: { topics: read.topicsOf(input) },
  });
};

export const lastReplyOf = <Input, Reply>(
  read: Read<Input, Reply>,
  input: NoInfer<Input>,
): Reply | undefined => queryClient.getQueryData<Reply>(read.keyOf(input));

export const defineWrite = <R extends Route>(
  route: R,
): Write<InputOf<R> & { form?: FormData }, ReplyOf<R>> => ({
  send: input => callApi(route, input),
  check: body => (route.body ? findProblems(route.body, body) : {}),
});

export const defineUpload = <R extends Route>(
  route: R,
): Call<InputOf<R> & UploadControls, ReplyOf<R>> => ({ send: input => uploadForm(route, input) });

export const defineDownload =
  (route: Route): Download =>
  input =>
    saveFile(route, input);

export const defineSocketEvent =
  <Payload>(name: string): SocketEvent<Payload> =>
  listener => {
    socket.on(name, listener);
    return () => {
      socket.off(name, listener);
    };
  };
