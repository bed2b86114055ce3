const { withMainApplication } = require("expo/config-plugins");
const { insertCode } = require("./insertCode.js");

const MAX_REQUESTS_PER_HOST = 64;
const PING_INTERVAL_S = 30;

const KOTLIN_IMPORTS = `import com.facebook.react.modules.network.OkHttpClientProvider
import java.util.concurrent.TimeUnit
import okhttp3.Dispatcher`;

const KOTLIN_CODE = `    OkHttpClientProvider.setOkHttpClientFactory {
      OkHttpClientProvider.createClientBuilder()
        .dispatcher(Dispatcher().apply { maxRequestsPerHost = ${MAX_REQUESTS_PER_HOST} })
        .pingInterval(${PING_INTERVAL_S}, TimeUnit.SECONDS)
        .build()
    }`;

/**
 * Android's default client runs 5 requests for each host and has no timeout, and Firebase cannot
 * abort a request. Sync would use up its timeouts in that queue, and 5 requests on a dead connection
 * would block all later ones. An unanswered HTTP/2 ping closes such a connection.
 */
function withHttpClient(config) {
  return withMainApplication(config, (modConfig) => {
    const sourceWithImports = insertCode(modConfig.modResults.contents, {
      tag: "threadmark-http-imports",
      anchor: /^import expo\.modules\.ApplicationLifecycleDispatcher/,
      code: KOTLIN_IMPORTS,
    });
    modConfig.modResults.contents = insertCode(sourceWithImports, {
      tag: "threadmark-http-client",
      anchor: /loadReactNative\(this\)/,
      code: KOTLIN_CODE,
    });
    return modConfig;
  });
}

module.exports = { withHttpClient };
