package appealstest

import (
	"bytes"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"otklik/server/internal/apitest"
	"otklik/server/internal/appeals"
	"otklik/server/internal/staff"
)

// AnswerText is the text that Officer.AnswerAppeal sends.
const AnswerText = "Доводы обращения подтвердились. Руководителю организации внесено представление."

// Officer handles appeals through the service, as the back office does.
type Officer struct {
	Member  staff.Member
	service *appeals.Service
}

// CreateOfficer adds an active officer to officeID.
func CreateOfficer(t testing.TB, server *apitest.Server, officeID uuid.UUID) Officer {
	t.Helper()
	profile := staff.Profile{Name: "Орлов Пётр Ильич", Role: staff.RoleOfficer, OfficeID: officeID}
	member, err := staff.NewService(server.Pool, server.Clock).
		CreateMember(t.Context(), uuid.Nil, uuid.NewString()+"@otklik.example", profile)
	require.NoError(t, err)
	return Officer{Member: member, service: server.Services.Appeals}
}

// GetRef views an appeal and returns its current Ref.
func (o Officer) GetRef(t testing.TB, id uuid.UUID) appeals.Ref {
	t.Helper()
	view, err := o.service.ViewAppeal(t.Context(), o.Member, id)
	require.NoError(t, err)
	return appeals.Ref{ID: id, Version: view.Appeal.Version}
}

// RegisterAppeal registers a submitted appeal.
func (o Officer) RegisterAppeal(t testing.TB, id uuid.UUID) {
	t.Helper()
	require.NoError(t, o.service.RegisterAppeal(t.Context(), o.Member, o.GetRef(t, id)))
}

// StartReview registers a submitted appeal and takes it into review.
func (o Officer) StartReview(t testing.TB, id uuid.UUID) {
	t.Helper()
	o.RegisterAppeal(t, id)
	require.NoError(t, o.service.StartReview(t.Context(), o.Member, o.GetRef(t, id)))
}

// AnswerAppeal takes a submitted appeal through review, and answers it with AnswerText and a
// file, which it returns.
func (o Officer) AnswerAppeal(t testing.TB, id uuid.UUID) File {
	t.Helper()
	o.StartReview(t, id)
	file := NewPDF("Ответ.pdf")
	staged, err := o.service.StageReplyFile(t.Context(), o.Member, id, file.Name, bytes.NewReader(file.Content))
	require.NoError(t, err)
	file.ID = staged.ID
	reply := appeals.ReplyInput{Text: AnswerText, AttachmentID: staged.ID}
	require.NoError(t, o.service.AnswerAppeal(t.Context(), o.Member, o.GetRef(t, id), reply))
	return file
}
