import type * as Onnx from 'onnxruntime-web';

import type { Model } from './pixels';

/** The runtime is given, since Node and a WebView each need their own build of it. */
export async function loadModel(
    { InferenceSession, Tensor }: Pick<typeof Onnx, 'InferenceSession' | 'Tensor'>,
    file: Uint8Array
): Promise<Model> {
    const session = await InferenceSession.create(file, { logSeverityLevel: 3 });
    const [[input = ''], [output = '']] = [session.inputNames, session.outputNames];
    return async ({ data, width, height }) => {
        const outputs = await session.run({ [input]: new Tensor('float32', data, [1, 3, height, width]) });
        return outputs[output]?.data as Float32Array;
    };
}
