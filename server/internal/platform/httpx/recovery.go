package httpx

import (
	"fmt"
	"net/http"
	"runtime/debug"

	"github.com/gin-gonic/gin"

	"otklik/server/internal/platform/problem"
)

// RecoverPanics turns a handler's panic into a 500, with the stack in the log.
func RecoverPanics(c *gin.Context) {
	defer func() {
		switch recovered := recover(); recovered {
		case nil:
		case http.ErrAbortHandler:
			panic(recovered)
		default:
			WriteProblem(c, fmt.Errorf("%w: panic: %v\n%s", problem.ErrInternal, recovered, debug.Stack()))
		}
	}()
	c.Next()
}
