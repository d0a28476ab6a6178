// Runs a PP-OCR model on TensorFlow.js. ONNX's own runtime is as fast, but its WebAssembly is 35 times the size, and
// starting it takes longer than reading a plate.
import { setWasmPaths } from '@tensorflow/tfjs-backend-wasm';
import * as tf from '@tensorflow/tfjs-core';
import { onnx } from 'onnx-proto';

import { arranged, type Attributes, type Inputs, OPERATIONS } from './operations';
import type { Model } from './pixels';

const { FLOAT, INTS } = onnx.AttributeProto.AttributeType;
const { INT32, INT64 } = onnx.TensorProto.DataType;

/** Takes the library's SIMD build as bytes, since a WebView that may reach no network cannot fetch it. */
export async function startRuntime(wasm: Uint8Array<ArrayBuffer>): Promise<void> {
    tf.env().set('WASM_HAS_MULTITHREAD_SUPPORT', false);
    tf.env().platform.fetch = async () => new Response(wasm);
    setWasmPaths('', true);
    if (!(await tf.setBackend('wasm'))) throw new Error('WebAssembly could not be started');
}

function attributesOf({ attribute }: onnx.NodeProto): Attributes {
    const entries = attribute.map(({ name, type, f, i, ints }) => [
        name,
        type === INTS ? ints?.map(Number) : Number(type === FLOAT ? f : i)
    ]);
    return Object.fromEntries(entries) as Attributes;
}

function tensorOf({ rawData, dataType, dims }: onnx.TensorProto): tf.Tensor {
    const { buffer } = new Uint8Array(rawData);
    const shape = dims.map(Number);
    if (dataType === INT64) return tf.tensor(Array.from(new BigInt64Array(buffer), Number), shape);
    return tf.tensor(dataType === INT32 ? Array.from(new Int32Array(buffer)) : new Float32Array(buffer), shape);
}

export function loadModel(file: Uint8Array): Model {
    const graph = onnx.ModelProto.decode(file).graph as onnx.GraphProto;
    const nodes = graph.node as onnx.NodeProto[];
    const constants = new Map(
        nodes.map(({ output, attribute }) => [output[0], attribute[0]?.t as onnx.TensorProto | null])
    );
    const lastUses = new Map(nodes.flatMap((node) => node.input.map((name) => [name, node] as const)));
    const values = new Map<unknown, tf.Tensor>();

    function stepFor(node: onnx.NodeProto): () => void {
        const [operation, attributes] = [OPERATIONS[node.opType], attributesOf(node)];
        if (!operation) throw new Error(`The model needs the operation ${node.opType}`);
        const fixed = node.input.map((name) => {
            const constant = constants.get(name);
            return constant && tf.tidy(() => arranged(tensorOf(constant), node.opType, attributes));
        });
        const spent = node.input.filter((name) => lastUses.get(name) === node);
        return () => {
            const inputs = node.input.map((name, place) => fixed[place] ?? values.get(name)) as Inputs;
            const output = tf.tidy(() => operation(inputs, attributes));
            values.set(node.output[0], output);
            for (const name of spent) values.get(name)?.dispose();
        };
    }

    const steps = nodes.filter(({ opType }) => opType !== 'Constant').map(stepFor);
    return async ({ data, width, height }) => {
        const output = tf.tidy(() => {
            values.set(graph.input[0]?.name, tf.transpose(tf.tensor(data, [1, 3, height, width]), [0, 2, 3, 1]));
            for (const step of steps) step();
            return values.get(graph.output[0]?.name) as tf.Tensor;
        });
        return output.data<'float32'>().finally(() => output.dispose());
    };
}
