import onnxProto from 'onnx-proto';

const {AttributeProto, ModelProto, TensorProto} = onnxProto.onnx;

export const DataType = TensorProto.DataType;

const IR_VERSION = 8;
const OPSETS = [{domain: '', version: 17}];

const encodeAttribute = ([name, value]) => {
  const {GRAPH, INT, INTS, STRING} = AttributeProto.AttributeType;
  if (Array.isArray(value)) {
    return {name, type: INTS, ints: value};
  }
  if (typeof value === 'string') {
    return {name, type: STRING, s: Buffer.from(value)};
  }
  if (typeof value === 'number') {
    return {name, type: INT, i: value};
  }
  return {name, type: GRAPH, g: value};
};

const describeValue = (name, elemType, dims) => ({
  name,
  type: {
    tensorType: {
      elemType,
      shape: dims && {
        dim: dims.map(size =>
          typeof size === 'string' ? {dimParam: size} : {dimValue: size},
        ),
      },
    },
  },
});

/** Collects ONNX nodes. Each `add…` method returns the name of its value. */
export class GraphBuilder {
  constructor(name, root = this) {
    this.root = root;
    this.tensorNames = new Map();
    this.graph = {name, node: [], initializer: [], input: [], output: []};
    this.valueCount = 0;
  }

  createName(hint) {
    this.valueCount += 1;
    return `${this.graph.name}.${hint}${this.valueCount}`;
  }

  addInput(name, dataType, dims) {
    this.graph.input.push(describeValue(name, dataType, dims));
    return name;
  }

  addOutput(name, dataType, dims) {
    this.graph.output.push(describeValue(name, dataType, dims));
  }

  addConstant(dataType, dims, values) {
    const name = this.createName('constant');
    const rawData = new Uint8Array(values.buffer);
    this.graph.initializer.push({name, dataType, dims, rawData});
    return name;
  }

  addFloats(dims, values) {
    return this.addConstant(DataType.FLOAT, dims, new Float32Array(values));
  }

  /** Stores a `{dims, values}` tensor once, however many subgraphs use it. */
  addTensor(tensor) {
    const {root} = this;
    if (!root.tensorNames.has(tensor)) {
      root.tensorNames.set(tensor, root.addFloats(tensor.dims, tensor.values));
    }
    return root.tensorNames.get(tensor);
  }

  addScalar(value) {
    return this.addFloats([], [value]);
  }

  addIntegers(values, dims = [values.length]) {
    const integers = BigInt64Array.from(values, BigInt);
    return this.addConstant(DataType.INT64, dims, integers);
  }

  addNamedNode(operator, input, output, attributes = {}) {
    const attribute = Object.entries(attributes).map(encodeAttribute);
    this.graph.node.push({opType: operator, input, output, attribute});
    return output;
  }

  addMultiOutputNode(operator, inputs, outputCount, attributes) {
    const outputs = Array.from({length: outputCount}, () =>
      this.createName(operator),
    );
    return this.addNamedNode(operator, inputs, outputs, attributes);
  }

  addNode(operator, inputs, attributes) {
    return this.addMultiOutputNode(operator, inputs, 1, attributes)[0];
  }

  addReshape(input, dims) {
    return this.addNode('Reshape', [input, this.addIntegers(dims)]);
  }

  addSplit(input, axis, sizes) {
    const inputs = [input, this.addIntegers(sizes)];
    return this.addMultiOutputNode('Split', inputs, sizes.length, {axis});
  }

  addTranspose(input, perm) {
    return this.addNode('Transpose', [input], {perm});
  }

  addCast(input, dataType) {
    return this.addNode('Cast', [input], {to: dataType});
  }

  /**
   * Runs `buildBody` on each slice along the first axis of `inputs`. States and
   * inputs are `{value, dims, dataType?}`, with the dims of one slice. The body
   * receives and returns its states first; the results are the final states,
   * then the stacked float outputs.
   */
  addScan({states = [], inputs, isReversed = false}, buildBody) {
    const body = new GraphBuilder(this.createName('scan'), this.root);
    const operands = [...states, ...inputs];
    const bodyInputs = operands.map(({dims, dataType = DataType.FLOAT}) =>
      body.addInput(body.createName('input'), dataType, dims),
    );
    const bodyOutputs = buildBody(body, bodyInputs);
    bodyOutputs.forEach(name => body.addOutput(name, DataType.FLOAT));

    const getDirection = () => Number(isReversed);
    return this.addMultiOutputNode(
      'Scan',
      operands.map(operand => operand.value),
      bodyOutputs.length,
      {
        body: body.graph,
        num_scan_inputs: inputs.length,
        scan_input_directions: inputs.map(getDirection),
        scan_output_directions: bodyOutputs
          .slice(states.length)
          .map(getDirection),
      },
    );
  }

  serialize() {
    return ModelProto.encode({
      irVersion: IR_VERSION,
      opsetImport: OPSETS,
      producerName: 'Unsung',
      graph: this.graph,
    }).finish();
  }
}
