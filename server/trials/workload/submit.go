package workload

import (
	"cmp"
	"context"
	"encoding/json"
	"net/http"

	"otklik/server/bench/harness"
	"otklik/server/internal/appeals/appealstest"
	"otklik/server/internal/openapi"
)

// Submit uploads the appeal's files to the server at origin, files it and sets RegistrationNo.
func (a *Appeal) Submit(ctx context.Context, origin string) error {
	client := harness.NewAPIClient(origin, a.Session.Token)
	for _, fileID := range *a.Request.AttachmentIds {
		body, err := appealstest.EncodeUpload(generateFile(fileID))
		if err != nil {
			return err
		}
		if _, err := postWithRetries(ctx, client, appealstest.GetPath(a.Request.ID)+"/attachments", body); err != nil {
			return err
		}
	}
	response, err := postWithRetries(ctx, client, "/appeals", a.Request)
	if err != nil {
		return err
	}
	var stored openapi.Appeal
	err = json.Unmarshal(response.Body, &stored)
	a.RegistrationNo = stored.RegistrationNo
	return err
}

// postWithRetries repeats a request after a network failure, a 408 or a 5xx. Another 4xx is an error.
func postWithRetries(ctx context.Context, client harness.Client, path string, body any) (response harness.Response, err error) {
	retryErr := harness.RetryUntilSuccess(ctx, func() error {
		response, err = client.SendRequest(ctx, http.MethodPost, path, body)
		if isRefusal(response.StatusCode) {
			return nil
		}
		return err
	})
	return response, cmp.Or(retryErr, err)
}

func isRefusal(status int) bool {
	return status >= http.StatusBadRequest && status < http.StatusInternalServerError && status != http.StatusRequestTimeout
}
