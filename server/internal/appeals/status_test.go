package appeals_test

import (
	"cmp"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"otklik/server/internal/apitest"
	"otklik/server/internal/appeals"
	"otklik/server/internal/appeals/appealstest"
	"otklik/server/internal/openapi"
	"otklik/server/internal/platform/problem"
)

// applyAction takes action with valid input, as the applicant for a withdrawal and otherwise as the officer.
func (f fixture) applyAction(t *testing.T, client *apitest.Client, id uuid.UUID, action appeals.Action) (err error) {
	t.Helper()
	ctx, member, ref, reply := t.Context(), f.officer.Member, f.officer.GetRef(t, id), appeals.ReplyInput{Text: "Текст ответа."}
	switch action {
	case appeals.ActionRegister:
		err = f.service.RegisterAppeal(ctx, member, ref)
	case appeals.ActionReview:
		err = f.service.StartReview(ctx, member, ref)
	case appeals.ActionReassign:
		err = f.service.ReassignAppeal(ctx, member, ref, member.ID)
	case appeals.ActionExtend:
		err = f.service.ExtendDeadline(ctx, member, ref, 10, "Запрошены документы.")
	case appeals.ActionAnswer:
		err = f.service.AnswerAppeal(ctx, member, ref, reply)
	case appeals.ActionReject:
		err = f.service.RejectAppeal(ctx, member, ref, reply)
	case appeals.ActionRedirect:
		_, err = f.service.RedirectAppeal(ctx, member, ref, f.tree.OtherDistrict.ID, reply)
	case appeals.ActionRetract:
		err = f.service.RetractReply(ctx, member, ref, "Ответ направлен по ошибке.")
	case appeals.ActionWithdraw:
		_, err = f.service.WithdrawAppeal(ctx, client.User.ID, id)
	}
	return err
}

func TestApplyAction_EachStatusAndAction_AllowsOnlyListedTransitions(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	actions := []appeals.Action{"register", "review", "reassign", "extend", "answer", "reject", "redirect", "retract", "withdraw"}
	type results = map[appeals.Action]openapi.AppealStatus
	cases := map[openapi.AppealStatus]struct {
		setup   []appeals.Action
		allowed results
	}{
		"submitted":  {nil, results{"register": "registered", "withdraw": "withdrawn"}},
		"registered": {[]appeals.Action{"register"}, results{"review": "inReview", "extend": "registered", "withdraw": "withdrawn"}},
		"inReview": {[]appeals.Action{"register", "review"}, results{
			"reassign": "inReview", "extend": "inReview", "answer": "answered",
			"reject": "rejected", "redirect": "redirected", "withdraw": "withdrawn",
		}},
		"answered":   {[]appeals.Action{"register", "review", "answer"}, results{"retract": "inReview"}},
		"rejected":   {[]appeals.Action{"register", "review", "reject"}, results{"retract": "inReview"}},
		"redirected": {[]appeals.Action{"register", "review", "redirect"}, nil},
		"withdrawn":  {[]appeals.Action{"withdraw"}, results{"withdraw": "withdrawn"}},
	}
	for status, testCase := range cases {
		client := f.SignInUser(t)
		for _, action := range actions {
			t.Run(string(status)+"/"+string(action), func(t *testing.T) {
				t.Parallel()
				id := appealstest.FileAppeal(t, client, f.newRequest()).ID
				for _, setupAction := range testCase.setup {
					require.NoError(t, f.applyAction(t, client, id, setupAction))
				}

				err := f.applyAction(t, client, id, action)

				nextStatus, isAllowed := testCase.allowed[action]
				if isAllowed {
					require.NoError(t, err)
				} else {
					require.Equal(t, http.StatusConflict, problem.FromError(err).Status, "error: %v", err)
				}
				require.Equal(t, cmp.Or(nextStatus, status), appealstest.GetAppeal(t, client, id).Status)
			})
		}
	}
}

func TestListAppealEvents_AnsweredAppeal_ReturnsStatusesOldestFirst(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	appeal := f.fileAppeal(t)
	f.officer.AnswerAppeal(t, appeal.ID)

	var statuses []openapi.AppealStatus
	for _, event := range f.listEvents(t, appeal.ID) {
		statuses = append(statuses, event.Status)
	}

	require.Equal(t, []openapi.AppealStatus{"submitted", "registered", "inReview", "answered"}, statuses)
}
