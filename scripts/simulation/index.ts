export { getCorrectAnswer, getWrongAnswer } from "./answers";
export { SimulatedLearner } from "./simulatedLearner";
