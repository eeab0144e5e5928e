/** What gluestack builds a checkbox or a radio on. */
export { Pressable as ChoiceRoot } from ".";
