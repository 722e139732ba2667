/** The product's time when it runs `speed` times as fast from `epoch`. Every process agrees. */
export const fastTime = ({ epoch, speed }) => epoch + (Date.now() - epoch) * speed;
