// The ONNX operations that the PP-OCR models use, as those models use them, in TensorFlow.js.
import * as tf from '@tensorflow/tfjs-core';

/** Those that are lists, and those that are one number. */
export type Attributes = Record<'axes' | 'ends' | 'perm' | 'starts', number[]> &
    Record<'kernel_shape' | 'pads' | 'strides', [number, number]> &
    Record<'alpha' | 'axis' | 'beta' | 'epsilon' | 'group' | 'max' | 'min', number>;

type Tensor = tf.Tensor4D;
export type Inputs = [Tensor, Tensor, Tensor, Tensor, Tensor];
type Operation = (inputs: Inputs, attributes: Attributes) => tf.Tensor;

// ONNX puts a picture's channels before its rows, and TensorFlow.js after its columns. We hold them the second way.
const CHANNELS_LAST = [0, 2, 3, 1];
const CHANNELS_FIRST = [0, 3, 1, 2];

function reordered<Held extends tf.Tensor>(tensor: Held, order: number[]): Held {
    return tensor.rank === order.length ? tf.transpose(tensor, order) : tensor;
}

function inOnnxOrder(operation: Operation): Operation {
    return (inputs, attributes) =>
        reordered(
            operation(inputs.map((each) => reordered(each, CHANNELS_FIRST)) as Inputs, attributes),
            CHANNELS_LAST
        );
}

/** A constant in the order that the operation which takes it needs. */
export function arranged(constant: tf.Tensor, operation: string, { group }: Attributes): tf.Tensor {
    if (operation !== 'Conv') return reordered(constant, CHANNELS_LAST);
    return reordered(constant, group > 1 ? [2, 3, 0, 1] : [2, 3, 1, 0]);
}

const numbersIn = (tensor?: tf.Tensor): number[] => Array.from(tensor?.dataSync() ?? []);

export const OPERATIONS: Record<string, Operation> = {
    Add: ([a, b]) => tf.add(a, b),
    Sub: ([a, b]) => tf.sub(a, b),
    Mul: ([a, b]) => tf.mul(a, b),
    Div: ([a, b]) => tf.div(a, b),
    Pow: ([a, b]) => tf.pow(a, b),
    Sqrt: ([x]) => tf.sqrt(x),
    Relu: ([x]) => tf.relu(x),
    Sigmoid: ([x]) => tf.sigmoid(x),
    HardSigmoid: ([x], { alpha, beta }) => tf.clipByValue(tf.add(tf.mul(x, alpha), beta), 0, 1),
    Clip: ([x, low, high], { min, max }) => tf.clipByValue(x, numbersIn(low)[0] ?? min, numbersIn(high)[0] ?? max),
    // Sizes are small enough to be held as floats too.
    Cast: ([x]) => tf.clone(x),
    Shape: ([{ shape, rank }]) => tf.tensor1d(rank === 4 ? CHANNELS_FIRST.map((axis) => shape[axis] ?? 0) : shape),
    Concat: (inputs, { axis }) => tf.concat(inputs, inputs[0].rank === 4 ? CHANNELS_FIRST[axis] : axis),

    Conv([x, filter, bias], { group, strides, pads: [above, beside] }) {
        const convolve = group > 1 ? tf.fused.depthwiseConv2d : tf.fused.conv2d;
        const pad = [0, above, beside, 0].map((each) => [each, each]) as tf.backend_util.ExplicitPadding;
        return (convolve as typeof tf.fused.conv2d)({ x, filter, bias, strides, pad });
    },
    // Its stride is its size, so each pixel becomes a square of pixels by itself.
    ConvTranspose([x, filter], { strides: [side] }) {
        const [, height, width, channels] = x.shape;
        const squares = tf.conv2d(x, tf.reshape<tf.Rank.R4>(filter, [1, 1, channels, -1]), 1, 'valid');
        const rows = tf.transpose(tf.reshape(squares, [height, width, side, -1]), [0, 2, 1, 3]);
        return tf.reshape(rows, [1, height * side, width * side, -1]);
    },
    BatchNormalization([x, scale, offset, mean, variance], { epsilon }) {
        const gain = tf.div(scale, tf.sqrt(tf.add(variance, epsilon)));
        return tf.add(tf.mul(x, gain), tf.sub(offset, tf.mul(mean, gain)));
    },
    AveragePool: ([x], { kernel_shape: size, strides }) => tf.avgPool(x, size, strides, 'valid'),
    MaxPool: ([x], { kernel_shape: size, strides }) => tf.maxPool(x, size, strides, 'valid'),
    GlobalAveragePool: ([x]) => tf.avgPool(x, [x.shape[1], x.shape[2]], 1, 'valid'),
    Resize([x, , scales]) {
        const [, , down = 1, across = 1] = numbersIn(scales);
        return tf.image.resizeNearestNeighbor(x, [x.shape[1] * down, x.shape[2] * across]);
    },

    MatMul: inOnnxOrder(([a, b]) => tf.matMul(a, b)),
    Softmax: inOnnxOrder(([x], { axis }) => tf.softmax(x, axis)),
    ReduceMean: inOnnxOrder(([x], { axes }) => tf.mean(x, axes, true)),
    Squeeze: inOnnxOrder(([x], { axes }) => tf.squeeze(x, axes)),
    Transpose: inOnnxOrder(([x], { perm }) => tf.transpose(x, perm)),
    Slice: inOnnxOrder(([x], { starts: [from = 0], ends: [to = 0] }) => tf.slice(x, from, to - from)),
    Reshape: inOnnxOrder(([x, sizes]) => {
        const shape = numbersIn(sizes).map((size, axis) => size || (x.shape[axis] ?? 0));
        return tf.reshape(x, shape);
    })
};
